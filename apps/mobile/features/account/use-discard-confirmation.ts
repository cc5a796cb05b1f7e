export { useDiscardConfirmation } from '../../lib/use-discard-confirmation';
