import { writeFileSync } from 'node:fs'

import { gatherLicences } from './gather-licences'

writeFileSync(
  'assets/licences.json',
  `${JSON.stringify(gatherLicences(), null, 2)}\n`,
)
