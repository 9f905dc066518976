/** Loads the sample data into the development database through a server of its own. */
import { loadSampleData } from '../sampleData/loadSampleData.mjs';
import { TEST_LOGINS } from '../sampleData/users.mjs';
import { prepareDevelopmentDatabase } from './database.mjs';
import { runScript } from './runScript.mjs';
import { startServer } from './server.mjs';

await runScript(async () => {
  const server = await startServer({ databaseUrl: prepareDevelopmentDatabase() });
  const groups = await loadSampleData(server.apiUrl).finally(server.stop);

  console.log('Invite codes:');
  for (const { inviteCode, name } of groups) console.log(`  ${inviteCode}  ${name}`);
  console.log('\nTest logins; enter one under "I have a recovery code":');
  for (const { recoveryCode, displayName } of Object.values(TEST_LOGINS)) {
    console.log(`  ${recoveryCode.match(/.{4}/g).join('-')}  ${displayName}`);
  }
});
