import { createServer } from 'node:http';

import handleRequest from 'serve-handler';

const options = {
  public: 'dist/preview',
  rewrites: [{ source: '**', destination: '/index.html' }],
};

createServer((request, response) => void handleRequest(request, response, options)).listen(
  Number(process.argv[2]),
  '127.0.0.1',
);
