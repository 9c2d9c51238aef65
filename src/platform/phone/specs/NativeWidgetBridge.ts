import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores the JSON in the App Group and reloads the widgets. */
  publish(snapshot: string): void;
}

// Exists on iOS only.
export default TurboModuleRegistry.get<Spec>('WidgetBridge');
