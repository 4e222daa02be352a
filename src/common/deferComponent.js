import {useEffect, useState} from 'react';

const PRELOAD_DELAY_MS = 250;

const loaders = [];

/** Keeps a module out of the web's first download. getModule returns null until it has loaded. */
export const deferModule = importModule => {
  let loadedModule = null;
  const loadModule = async () => {
    loadedModule ??= await importModule();
    return loadedModule;
  };
  loaders.push(loadModule);
  return {loadModule, getModule: () => loadedModule};
};

/** React.lazy would hold the first render back by Suspense's 300 ms throttle, even with the module loaded. */
export const deferComponent = importModule => {
  const {loadModule, getModule} = deferModule(importModule);

  return function Deferred(props) {
    const [result, setResult] = useState(getModule);
    useEffect(() => {
      if (result === null) {
        loadModule().then(setResult, error => setResult({error}));
      }
    }, [result]);
    if (result?.error) {
      throw result.error;
    }
    return result && <result.default {...props} />;
  };
};

/** Loads one module at a time, so that no single task delays a tap for long. */
export const preloadDeferredModules = async () => {
  for (const loadModule of loaders) {
    // A failed load is repeated, and reported, when its component is first rendered.
    await loadModule().catch(() => {});
  }
};

/** Starts the preloading once the calling screen has been painted. */
export const useDeferredPreload = () =>
  useEffect(() => {
    const timeout = setTimeout(preloadDeferredModules, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
