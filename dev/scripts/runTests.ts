import { assertInstalled, CHROMIUM } from './prerequisites';
import { runScript } from './runScript';
import { runWithServers, type Server } from './runWithServers';
import { EMULATORS, PRODUCTION_METRO, SMTP_SERVER } from './servers';
import { runJest, runPlaywright, type TestCounts } from './testRunners';

const TEST_EMULATORS: Server = {
  ...EMULATORS,
  // In a run this short, Java's optimizing compiler costs more CPU time than it saves.
  environment: { ...EMULATORS.environment, JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1' },
};

/** Each layer but `e2e` is a Jest project. */
const SERVERS_BY_LAYER = new Map<string, Server[]>([
  ['unit', []],
  ['app', []],
  ['rules', [TEST_EMULATORS]],
  ['integration', [TEST_EMULATORS, SMTP_SERVER]],
  ['e2e', [TEST_EMULATORS, SMTP_SERVER, PRODUCTION_METRO]],
]);

const ALL_LAYERS = [...SERVERS_BY_LAYER.keys()];

function getLayerServers(layer: string): Server[] {
  const servers = SERVERS_BY_LAYER.get(layer);
  if (!servers) {
    throw new Error(`Unknown layer=${layer}. Usage: npm test -- [${ALL_LAYERS.join('] [')}]`);
  }
  return servers;
}

async function runLayers(layers: string[]): Promise<TestCounts> {
  const jestProjectNames = layers.filter(layer => layer !== 'e2e');
  const results: TestCounts[] = [];
  if (jestProjectNames.length > 0) {
    results.push(await runJest(jestProjectNames));
  }
  if (layers.includes('e2e')) {
    results.push(await runPlaywright());
  }
  return {
    passedCount: results.reduce((sum, { passedCount }) => sum + passedCount, 0),
    failedCount: results.reduce((sum, { failedCount }) => sum + failedCount, 0),
  };
}

void runScript(async () => {
  const selectedLayers = process.argv.slice(2);
  const layers = selectedLayers.length > 0 ? selectedLayers : ALL_LAYERS;
  const servers = [...new Set(layers.flatMap(getLayerServers))];
  if (layers.includes('e2e')) {
    assertInstalled([CHROMIUM]);
  }

  const { passedCount, failedCount } = await runWithServers(servers, () => runLayers(layers));
  console.log(`\n${passedCount} passed, ${failedCount} failed`);
  return failedCount === 0 ? 0 : 1;
});
