import path from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig, transformWithOxc} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import svgr from 'vite-plugin-svgr';
import aliases from './aliases.js';

// .web.js is for the libraries' own web files. The app has none.
const EXTENSIONS = ['.web.js', '.web.mjs', '.mjs', '.js', '.json'];
const PACKAGES_WITH_JSX =
  /node_modules\/react-native-(modal|animatable|toast-message|reanimated)\//;

// react-native-web and Reanimated write inline styles. Nothing may connect, even to the same origin.
const CONTENT_SECURITY_POLICY =
  "default-src 'self'; style-src 'self' 'unsafe-inline'; connect-src 'none'; object-src 'none'; base-uri 'none'; form-action 'none'";

const compileJsxInJsFiles = () => ({
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('.js') &&
    (!id.includes('node_modules') || PACKAGES_WITH_JSX.test(id))
      ? transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}})
      : null,
});

const serveDevEntry = () => ({
  name: 'dev-entry',
  apply: 'serve',
  transformIndexHtml: {
    order: 'pre',
    handler: html =>
      html.replace('./index.js', `/@fs/${path.resolve('dev/index.js')}`),
  },
});

const addContentSecurityPolicy = () => ({
  name: 'content-security-policy',
  apply: 'build',
  transformIndexHtml: () => [
    {
      tag: 'meta',
      attrs: {
        'http-equiv': 'Content-Security-Policy',
        content: CONTENT_SECURITY_POLICY,
      },
    },
  ],
});

const listIcons = purpose =>
  [192, 512].map(size => ({
    src: `icons/${purpose}-${size}.png`,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose,
  }));

export default defineConfig(({command}) => {
  const define = {__DEV__: String(command === 'serve'), global: 'globalThis'};
  return {
    root: 'web',
    // Relative URLs let the build run under any path.
    base: './',
    define,
    resolve: {
      alias: {...aliases, 'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      entries: ['../dev/index.js'],
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        moduleTypes: {'.js': 'jsx'},
        transform: {define},
      },
    },
    build: {
      outDir: '../dist',
      emptyOutDir: true,
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 1500,
    },
    plugins: [
      compileJsxInJsFiles(),
      svgr({
        include: '**/*.svg',
        svgrOptions: {
          native: true,
          plugins: ['@svgr/plugin-svgo', '@svgr/plugin-jsx'],
        },
      }),
      react(),
      serveDevEntry(),
      addContentSecurityPolicy(),
      VitePWA({
        injectRegister: false,
        workbox: {
          globPatterns: ['**/*.{html,js,css,woff2,png,svg}'],
          clientsClaim: true,
          inlineWorkboxRuntime: true,
        },
        manifest: {
          name: 'Pipkeep',
          short_name: 'Pipkeep',
          description: 'A score counter for tabletop and card games',
          display: 'standalone',
          theme_color: '#F3F4F6',
          background_color: '#F3F4F6',
          icons: [...listIcons('any'), ...listIcons('maskable')],
        },
      }),
    ],
  };
});
