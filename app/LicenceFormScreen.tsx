import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { StackHeader } from '../components/Header';
import { LicenceFields } from '../components/licence/LicenceFields';
import { Note } from '../components/Note';
import { Screen, ScreenFooter, ScreenScrollView } from '../components/Screen';
import { useAppModel } from '../contexts/AppModelContext';
import { useLicenceActions } from '../hooks/useLicenceActions';
import {
  getInvalidFields,
  hasDraftChanges,
  licenceInputSchema,
  type LicenceDraft,
} from '../lib/licence/licence';
import type { StackScreenProps } from './routes';

export function LicenceFormScreen({ navigation }: StackScreenProps<'LicenceForm'>) {
  const { t } = useTranslation();
  const licenceStore = useAppModel().planner.licence;
  const licence = useStore(licenceStore);
  const { saveLicence } = useLicenceActions();
  const [draft, setDraft] = useState<LicenceDraft>(licence ?? {});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const invalidFields = getInvalidFields(draft);

  usePreventRemove(hasDraftChanges(draft, licence), ({ data: { action } }) => {
    // A save can navigate before the render that lifts this guard.
    if (hasDraftChanges(draft, licenceStore.getState())) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  async function submitForm(): Promise<void> {
    setHasSubmitted(true);
    if (invalidFields.length > 0) {
      const errors = invalidFields.map((field) => t(`licence.form.${field}.error`));
      AccessibilityInfo.announceForAccessibility(errors.join(' '));
      return;
    }
    if (await saveLicence(licenceInputSchema.parse(draft))) navigation.popTo('Licence');
  }

  return (
    <Screen>
      <StackHeader title={t('licence.form.title')} />
      <ScreenScrollView>
        <LicenceFields
          draft={draft}
          invalidFields={hasSubmitted ? invalidFields : []}
          onChange={(field, value) => setDraft((previousDraft) => ({ ...previousDraft, [field]: value }))}
        />
        <Note icon="lock-closed-outline" text={t('licence.privacy')} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('licence.form.save')} onPress={() => void submitForm()} />
      </ScreenFooter>
      {blockedAction && (
        <ConfirmationSheet
          title={t('licence.form.discardQuestion.title')}
          message={t('licence.form.discardQuestion.message')}
          confirmLabel={t('licence.form.discardQuestion.action')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </Screen>
  );
}
