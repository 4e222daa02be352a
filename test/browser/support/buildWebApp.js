module.exports = async function buildWebApp() {
  const {build} = await import('vite');
  await build({logLevel: 'warn'});
};
