const front = Number(process.env.PORT ?? 4000);

/** Browsers use Vite's port alone, so that sign-in and cookies work on one origin, as they do in service. */
export const devPorts = { front, server: front + 1, metro: front + 2 };
export const devOrigin = `http://localhost:${front}`;
