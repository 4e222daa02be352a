const {once} = require('node:events');
const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const BUILD_DIRECTORY = path.join(__dirname, '../../../dist');

/** A plain static host on loopback, with no fallback page. */
const startStaticServer = async ({
  directory = BUILD_DIRECTORY,
  basePath = '/',
} = {}) => {
  const serveFile = sirv(directory, {dev: true});
  const server = http.createServer((request, response) => {
    if (!request.url.startsWith(basePath)) {
      response.writeHead(404).end();
      return;
    }
    request.url = request.url.slice(basePath.length - 1);
    serveFile(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}${basePath}`,
    stopServer: () => {
      server.close();
      server.closeAllConnections();
    },
  };
};

module.exports = {BUILD_DIRECTORY, startStaticServer};
