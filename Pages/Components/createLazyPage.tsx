// Defers a page's code until it is first needed. Unlike React.lazy, a preloaded page renders with no fallback frame.
import { useState, type ComponentType } from 'react';
import { useAsync } from '../Hooks/useAsync';
import { LoadingState } from './LoadingState';
import { SheetScreen } from './SheetScreen';

export function createLazyPage<Props extends object>(importPage: () => Promise<ComponentType<Props>>) {
  let loadedPage: ComponentType<Props> | undefined;

  async function preloadPage(): Promise<ComponentType<Props>> {
    loadedPage ??= await importPage();
    return loadedPage;
  }

  function PendingPage(props: Props) {
    const result = useAsync(preloadPage);
    if (result.data) return <result.data {...props} />;
    return (
      <SheetScreen title="">
        <LoadingState result={result} />
      </SheetScreen>
    );
  }

  function LazyPage(props: Props) {
    // Chosen once, so that the page is not remounted when its code arrives.
    const [Page] = useState(() => loadedPage ?? PendingPage);
    return <Page {...props} />;
  }

  return Object.assign(LazyPage, { preloadPage });
}
