// Hermes has only these members of Intl. Node's others would hide a crash or a wrong plural.
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const member of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(member)) delete Intl[member];
}
