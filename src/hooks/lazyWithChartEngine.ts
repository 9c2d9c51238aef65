import { lazy, type ComponentType, type LazyExoticComponent } from 'react';
import { loadChartEngine } from '@store/device/deviceThunks';
import { useAppDispatch } from './store';

/** Gives a hook for a component that loads, with Skia, when first drawn. */
export const lazyWithChartEngine = <Props>(
  load: () => Promise<{ default: ComponentType<Props> }>
) => {
  let component: LazyExoticComponent<ComponentType<Props>> | undefined;
  return function useLazyComponent() {
    const dispatch = useAppDispatch();
    component ??= lazy(() => dispatch(loadChartEngine()).then(load));
    return component;
  };
};
