import { androidPermissionChecks } from './androidPermissions';
import { androidProjectChecks } from './androidProject';
import { bundleChecks } from './bundles';
import { iosPlistChecks } from './iosPlists';
import { libraryChecks } from './libraries';
import { root, type Checks } from './project';
import { strippedJourneyChecks } from './strippedJourney';
import { runScript } from './tools';
import { xcodeProjectChecks } from './xcodeProject';

const checks: Checks = {
  ...bundleChecks('apps/mobile', ['android', 'ios']),
  ...bundleChecks('dev/phone', ['android']),
  ...strippedJourneyChecks,
  ...libraryChecks,
  ...androidPermissionChecks,
  ...androidProjectChecks,
  ...iosPlistChecks,
  ...xcodeProjectChecks,
  async 'Shipped code passes the linter: no network, no dev/, nothing that Hermes lacks'() {
    await runScript('eslint/bin/eslint.js', ['apps/mobile', 'packages'], root);
  },
};

async function report(name: string, check: Checks[string]): Promise<void> {
  try {
    await check();
    console.log(`✓ ${name}`);
  } catch (error) {
    process.exitCode = 1;
    const reason = error instanceof Error ? error.message : String(error);
    console.error(`✗ ${name}\n${reason.trim().replace(/^/gm, '    ')}`);
  }
}

for (const [name, check] of Object.entries(checks)) void report(name, check);
