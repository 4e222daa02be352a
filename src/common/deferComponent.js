import {useEffect, useState} from 'react';

const loaders = [];

/**
 * Keeps a component out of the web's first download. React.lazy would hold its
 * first render back by Suspense's 300 ms throttle, even with the module loaded.
 */
export const deferComponent = importModule => {
  let loaded = null;
  const loadComponent = async () => {
    loaded = {Component: (await importModule()).default};
    return loaded;
  };
  loaders.push(loadComponent);

  return function Deferred(props) {
    const [result, setResult] = useState(loaded);
    useEffect(() => {
      if (result === null) {
        loadComponent().then(setResult, error => setResult({error}));
      }
    }, [result]);
    if (result?.error) {
      throw result.error;
    }
    return result && <result.Component {...props} />;
  };
};

/** Loads one module at a time, so that no single task delays a tap. */
export const preloadDeferredComponents = async () => {
  for (const loadComponent of loaders) {
    // A failed load is repeated, and reported, when the component is first rendered.
    await loadComponent().catch(() => {});
  }
};
