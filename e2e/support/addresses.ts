const basePort = Number(process.env.E2E_PORT ?? 8090);

export const PREVIEW_PORT = basePort;
export const API_PORT = basePort + 1;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const API_URL = `http://localhost:${API_PORT}`;
