import type { Plugin } from 'vite';

const DESCRIPTIONS_BY_QUERY = {
  '': 'Sample events',
  '?data=empty': 'A fresh install',
  '?data=large': '10,000 events',
  '?data=extreme': 'Long texts and the largest amounts',
  '?network=offline': 'Address search and routing fail',
  '?camera=denied': 'Camera permission is denied',
  '?notifications=denied': 'Notification permission is denied',
};

/** Replaces the URL that Vite prints with one URL for each preview parameter. */
export function createUsagePlugin(): Plugin {
  return {
    name: 'wend:usage',
    configureServer(server) {
      server.printUrls = () => {
        for (const baseUrl of server.resolvedUrls?.local ?? []) {
          for (const [query, description] of Object.entries(DESCRIPTIONS_BY_QUERY)) {
            server.config.logger.info(`  ${baseUrl}${query.padEnd(24)}${description}`);
          }
        }
      };
    },
  };
}
