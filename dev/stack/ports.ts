export const DEFAULT_PORTS = {
  server: 8080,
  metro: 8081,
  mockServer: 8082,
  previewProxy: 8083,
  smtp: 8084,
};
