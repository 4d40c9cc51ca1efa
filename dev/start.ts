import path from 'node:path';
import { startDevBackend } from './backend';

async function main() {
  const backend = await startDevBackend().catch((error: Error) => {
    console.warn(
      `\n${error.message}\nUntil then the app runs as if it were offline.`,
    );
  });
  if (backend) process.env.VITE_API_URL = backend.url;

  const { createServer } = await import('vite');
  const vite = await createServer({
    configFile: path.join(__dirname, 'vite.config.mts'),
    server: { port: Number(process.env.PORT ?? 5173) },
  });
  await vite.listen();
  console.log(`\nTidykin is running at ${vite.resolvedUrls?.local[0]}\n`);
}

main();
