import { useTranslation } from 'react-i18next';
import { useFederations, useFollowedIds } from '../../hooks/useFederations';
import { useToday } from '../../hooks/useToday';
import { moveFederationsFirst } from '../../lib/federations/federationList';
import { LICENCE_LEVELS, type LicenceDraft, type LicenceField } from '../../lib/licence/licence';
import { Banner } from '../Banner';
import { DateField, OptionField } from '../pickers/PickerFields';

interface LicenceFieldsProps {
  draft: LicenceDraft;
  invalidFields: LicenceField[];
  onChange: (field: LicenceField, value: string) => void;
}

export function LicenceFields({ draft, invalidFields, onChange }: LicenceFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const branchOptions = moveFederationsFirst(useFederations(), useFollowedIds()).map(
    ({ id, branchName }) => ({
      value: id,
      label: branchName,
    }),
  );
  const levelOptions = LICENCE_LEVELS.map((level) => ({
    value: level,
    label: `${t('licence.level', { level })} · ${t(`licence.levelName.${level}`)}`,
  }));

  function getFieldProps(field: LicenceField) {
    return {
      label: t(`licence.form.${field}.label`),
      placeholder: t(`licence.form.${field}.placeholder`),
      error: invalidFields.includes(field) ? t(`licence.form.${field}.error`) : undefined,
      value: draft[field],
      onChange: (value: string) => onChange(field, value),
    };
  }

  return (
    <>
      <OptionField {...getFieldProps('branchFederationId')} options={branchOptions} />
      <OptionField {...getFieldProps('level')} options={levelOptions} />
      <DateField {...getFieldProps('expiryDate')} />
      {draft.expiryDate !== undefined && draft.expiryDate < today ? (
        <Banner
          icon="time"
          tone="orange"
          title={t('licence.form.pastDate.title')}
          message={t('licence.form.pastDate.message')}
        />
      ) : (
        <Banner
          icon="alarm"
          title={t('licence.form.reminders.title')}
          message={t('licence.form.reminders.message')}
        />
      )}
    </>
  );
}
