import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { EmptyState } from '../components/EmptyState';
import { StackHeader } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { LicenceReminders } from '../components/licence/LicenceReminders';
import { LicenceSummary } from '../components/licence/LicenceSummary';
import { MatchingCourses } from '../components/licence/MatchingCourses';
import { Note } from '../components/Note';
import { Screen, ScreenScrollView } from '../components/Screen';
import { DataAgeBanner } from '../components/sync/DataAgeBanner';
import { useAppModel } from '../contexts/AppModelContext';
import { useLicenceActions } from '../hooks/useLicenceActions';
import type { StackScreenProps } from './routes';

export function LicenceScreen({ navigation }: StackScreenProps<'Licence'>) {
  const { t } = useTranslation();
  const licence = useStore(useAppModel().planner.licence);
  const { deleteLicence } = useLicenceActions();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const openForm = () => navigation.navigate('LicenceForm');

  if (!licence) {
    return (
      <Screen>
        <StackHeader title={t('licence.title')} />
        <ScreenScrollView>
          <EmptyState
            icon="ribbon"
            color="accentText"
            title={t('licence.empty.title')}
            message={t('licence.empty.message')}
            action={{ label: t('licence.empty.action'), onPress: openForm }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('licence.title')}>
        <IconButton icon="create-outline" label={t('licence.edit')} onPress={openForm} />
        <IconButton
          icon="trash-outline"
          label={t('licence.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </StackHeader>
      <DataAgeBanner />
      <ScreenScrollView>
        <LicenceSummary licence={licence} />
        <LicenceReminders />
        <MatchingCourses licence={licence} />
        <Note icon="lock-closed-outline" text={t('licence.privacy')} />
      </ScreenScrollView>
      {isConfirmingDelete && (
        <ConfirmationSheet
          title={t('licence.deleteQuestion.title')}
          message={t('licence.deleteQuestion.message')}
          confirmLabel={t('licence.deleteQuestion.action')}
          onConfirm={() => void deleteLicence()}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
