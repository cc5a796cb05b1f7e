import {
  giftStaffEndpoints,
  ORDER_MESSAGE_LENGTH,
  type StaffGiftOrder,
} from '@salpim/contract/gifts-staff';
import { createTextSchema } from '@salpim/contract/schemas';
import { useTranslation } from 'react-i18next';
import { MessageDialog } from '../../components/form/MessageDialog';
import { callApi } from '../../lib/api';

const DECISIONS = {
  send: {
    schema: createTextSchema(ORDER_MESSAGE_LENGTH),
    submit: (id: string, message: string) =>
      callApi(giftStaffEndpoints.sendOrder, { params: { id }, body: { message } }),
  },
  cancel: {
    schema: createTextSchema({ ...ORDER_MESSAGE_LENGTH, min: 0 }),
    submit: (id: string, message: string) =>
      callApi(giftStaffEndpoints.cancelOrder, {
        params: { id },
        body: { message: message || undefined },
      }),
  },
};

export interface OrderDecision {
  action: keyof typeof DECISIONS;
  order: StaffGiftOrder;
}

export function OrderDecisionDialog({
  action,
  order,
  onClose,
}: OrderDecision & { onClose: () => void }) {
  const { t } = useTranslation('gifts');
  const { schema, submit } = DECISIONS[action];
  return (
    <MessageDialog
      title={t(`orders.${action}.title`)}
      description={`${order.giftName} · ${order.nickname} (${order.email})`}
      label={t(`orders.${action}.field`)}
      hint={t('orders.messageHint')}
      schema={schema}
      draftKey={`order.${action}.${order.id}`}
      submit={(message) => submit(order.id, message)}
      submitLabel={t(`orders.${action}.label`)}
      successMessage={t(`orders.${action}.done`)}
      isDestructive={action === 'cancel'}
      onClose={onClose}
    />
  );
}
