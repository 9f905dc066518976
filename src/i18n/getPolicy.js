// scripts/generatePolicies.mjs copies these files from the server. Edit them there.
import en from './policies/en.json';
import nl from './policies/nl.json';
import tr from './policies/tr.json';

const POLICIES = { tr, en, nl };

/** Returns `{ title, summary, sections }` for the `policyName` 'privacy' or 'rules'. */
export function getPolicy(policyName, language) {
  return POLICIES[language][policyName];
}
