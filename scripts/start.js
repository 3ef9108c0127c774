import { bundle, install } from './run.js';

await install();
const folder = await bundle('web');
const { serve } = await import('./serve.js');
// A browser keeps one diary for each port, so a taken port is an error and no reason to try another.
const port = Number(process.env.PORT ?? 8081);
try {
  const { url } = await serve(folder, port);
  console.log(`\nYour diary:  ${url}\nThe demo:    ${url}/?demo\n\nCtrl+C stops the server.`);
} catch (error) {
  if (/** @type {NodeJS.ErrnoException} */ (error).code !== 'EADDRINUSE') throw error;
  console.error(`Port ${port} is in use. Stop what uses it, or set PORT. Each port has its own diary.`);
  process.exitCode = 1;
}
