const {transformSync} = require('@babel/core');
const {transform} = require('@svgr/core');

module.exports = {
  process: (source, filename) => {
    const jsx = transform.sync(source, {
      native: true,
      runtimeConfig: false,
      plugins: ['@svgr/plugin-jsx'],
    });
    return {code: transformSync(jsx, {filename: `${filename}.js`}).code};
  },
};
