import type { AuditEntry } from '@salpim/contract/audit-staff';
import { SPECIALTIES } from '@salpim/domain/specialties';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../lib/format';

/** A name or value with no translation is shown as it was recorded. */
export function useAuditFormatters() {
  const { t } = useTranslation(['audit', 'common', 'places', 'reports']);
  const { formatSpecialty } = useFormatters();

  function formatName(group: 'targets' | 'verbs' | 'details', name: string): string {
    return t(`${group}.${name}`, { defaultValue: name });
  }

  function formatValue(value: string): string {
    const specialty = SPECIALTIES.find((candidate) => candidate === value);
    if (specialty) return formatSpecialty(specialty);
    const keys = [
      `common:roles.${value}`,
      `places:fields.${value}`,
      `reports:resolutions.${value}`,
    ];
    return t(keys, { defaultValue: value });
  }

  return {
    formatAction: (action: string) => {
      const [target = '', verb = ''] = action.split('.');
      return `${formatName('targets', target)} ${formatName('verbs', verb)}`;
    },
    formatDetails: (details: AuditEntry['details']) =>
      Object.keys(details)
        .sort()
        .map((name) => {
          const values = String(details[name]).split(',').map(formatValue);
          return `${formatName('details', name)}: ${values.join(', ')}`;
        })
        .join(' · '),
  };
}
