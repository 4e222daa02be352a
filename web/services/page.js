const ROUTES_KEY = 'pipkeep-routes';

// sessionStorage throws where site data is blocked. A reload then opens the default screen.
const accessSessionStorage = operation => {
  try {
    return operation(window.sessionStorage);
  } catch {
    return undefined;
  }
};

export default {
  setAppearance: ({language, groundColor, isDark}) => {
    document.documentElement.lang = language;
    Object.assign(document.documentElement.style, {
      backgroundColor: groundColor,
      colorScheme: isDark ? 'dark' : 'light',
    });
    document.querySelector('meta[name="theme-color"]').content = groundColor;
  },
  saveRoutes: routes =>
    accessSessionStorage(storage => storage.setItem(ROUTES_KEY, routes.join())),
  loadRoutes: () =>
    accessSessionStorage(storage => storage.getItem(ROUTES_KEY)?.split(',')),
};
