import { account } from './account';
import { common } from './common';
import { doctor } from './doctor';
import { facilities } from './facilities';
import { find } from './find';
import { home } from './home';
import { leaflets } from './leaflets';
import { library } from './library';
import { medications } from './medications';
import { questions } from './questions';
import { quiz } from './quiz';
import { reports } from './reports';
import { rewards } from './rewards';
import { screenings } from './screenings';

export const namespaces = {
  account,
  common,
  doctor,
  facilities,
  find,
  home,
  leaflets,
  library,
  medications,
  questions,
  quiz,
  reports,
  rewards,
  screenings,
};
