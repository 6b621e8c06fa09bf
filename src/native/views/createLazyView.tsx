import { lazy, Suspense, type ComponentType, type FunctionComponent } from 'react';

/** Returns a view whose module, and so its native library, is evaluated on the first render. */
export function createLazyView<Props extends object>(
  loadView: () => Promise<FunctionComponent<Props>>,
): ComponentType<Props> {
  const LoadedView = lazy(async () => ({ default: await loadView() }));
  return function LazyView(props: Props) {
    return (
      <Suspense>
        <LoadedView {...props} />
      </Suspense>
    );
  };
}
