import path from 'node:path';

async function main() {
  const { createServer } = await import('vite');
  const vite = await createServer({
    configFile: path.join(__dirname, 'vite.config.mts'),
    server: { port: Number(process.env.PORT ?? 5173) },
  });
  await vite.listen();
  console.log(`\nTidykin is running at ${vite.resolvedUrls?.local[0]}\n`);
}

main();
