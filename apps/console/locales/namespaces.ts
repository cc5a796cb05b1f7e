import { audit } from './audit';
import { common } from './common';
import { content } from './content';
import { doctors } from './doctors';
import { evidence } from './evidence';
import { gifts } from './gifts';
import { holidays } from './holidays';
import { imports } from './imports';
import { inbox } from './inbox';
import { moderation } from './moderation';
import { overview } from './overview';
import { people } from './people';
import { places } from './places';
import { quiz } from './quiz';
import { reports } from './reports';
import { session } from './session';
import { shell } from './shell';

export const namespaces = {
  audit,
  common,
  content,
  doctors,
  evidence,
  gifts,
  holidays,
  imports,
  inbox,
  moderation,
  overview,
  people,
  places,
  quiz,
  reports,
  session,
  shell,
};
