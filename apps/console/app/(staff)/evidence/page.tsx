export { EvidencePage as default } from '../../../features/evidence/EvidencePage';
