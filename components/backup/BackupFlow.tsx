import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Meter } from '@/components/ui/Meter';
import { Screen } from '@/components/ui/Screen';
import { StatusIcon, StatusView } from '@/components/ui/StatusView';
import { useServices } from '@/lib/services/ServicesContext';
import type { BackupError } from '@/lib/share/backup';
import type { GameCollection, PlayerMatches } from '@/lib/share/playerMatching';
import { useActions } from '@/lib/store/hooks';
import type { BackupPreview } from '@/lib/store/transferActions';

import { BackupHeader } from './BackupHeader';
import { BackupPreviewScreen } from './BackupPreviewScreen';
import { ChooseFileScreen } from './ChooseFileScreen';

type Step =
  | { name: 'choose'; error?: BackupError }
  | { name: 'progress'; title: string; fraction: number }
  | { name: 'preview'; preview: BackupPreview }
  | { name: 'done'; summary: string };

function ProgressScreen({ title, fraction }: { title: string; fraction: number }) {
  const percentage = Math.round(fraction * 100);
  return (
    <Screen header={<BackupHeader />}>
      <StatusView
        artwork={<StatusIcon name="albums-outline" />}
        title={title}
        message={`${percentage}%`}
      >
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
        >
          <Meter fraction={fraction} />
        </View>
      </StatusView>
    </Screen>
  );
}

function DoneScreen({ summary }: { summary: string }) {
  return (
    <Screen
      header={<BackupHeader />}
      footer={<Button label="Open History" onPress={() => router.dismissTo('/history')} />}
    >
      <StatusView
        artwork={<StatusIcon name="checkmark" />}
        title={`${summary} added`}
        message="Everything that was on this phone is still here."
      />
    </Screen>
  );
}

export function BackupFlow() {
  const { filePicker } = useServices();
  const { readBackup, importGames } = useActions();
  const [step, setStep] = useState<Step>({ name: 'choose' });

  function startProgress(title: string) {
    const reportProgress = (fraction: number) => setStep({ name: 'progress', title, fraction });
    reportProgress(0);
    return reportProgress;
  }

  async function chooseFile() {
    const file = await filePicker
      .pickFile()
      .catch(() => setStep({ name: 'choose', error: 'read_failed' }));
    if (!file) return;
    const result = await readBackup(file, startProgress('Reading the backup'));
    setStep(
      'error' in result ? { name: 'choose', ...result } : { name: 'preview', preview: result },
    );
  }

  async function addGames(additions: GameCollection, matches: PlayerMatches, summary: string) {
    await importGames(additions, matches, startProgress('Adding games'));
    setStep({ name: 'done', summary });
  }

  switch (step.name) {
    case 'choose':
      return <ChooseFileScreen error={step.error} onChoose={() => void chooseFile()} />;
    case 'progress':
      return <ProgressScreen title={step.title} fraction={step.fraction} />;
    case 'preview':
      return (
        <BackupPreviewScreen
          preview={step.preview}
          onAdd={(matches, summary) => void addGames(step.preview.additions, matches, summary)}
        />
      );
    case 'done':
      return <DoneScreen summary={step.summary} />;
  }
}
