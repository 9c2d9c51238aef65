import { lazy, type ComponentType, type LazyExoticComponent } from 'react';
import { useRuntime } from './runtime';

/** Gives a hook for a component that loads, with Skia, when first drawn. */
export const lazyWithChartEngine = <Props>(
  load: () => Promise<{ default: ComponentType<Props> }>
) => {
  let component: LazyExoticComponent<ComponentType<Props>> | undefined;
  return function useLazyComponent() {
    const { loadChartEngine } = useRuntime().platform;
    component ??= lazy(() => loadChartEngine().then(load));
    return component;
  };
};
