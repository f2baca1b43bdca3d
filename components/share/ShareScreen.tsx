import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { View } from 'react-native';

import { Medallion } from '@/components/artwork/Medallion';
import { formatGameDetails } from '@/components/result/resultText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Header, HeaderButton } from '@/components/ui/Header';
import { InlineMessage, type InlineMessageProps } from '@/components/ui/InlineMessage';
import { RowGroup } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/Section';
import { formatGroupInitials, formatOutcome } from '@/lib/format/gameText';
import type { Game } from '@/lib/rules/types';
import { useServices } from '@/lib/services/ServicesContext';
import { encodeShareLink } from '@/lib/share/link';
import { useCurrentTime, useSeatLabels } from '@/lib/store/hooks';
import { useLayout } from '@/lib/theme/useLayout';

import { QrCode } from './QrCode';
import { ResultPicture } from './ResultPicture';

const MAX_QR_SIZE = 400;

export function ShareScreen({ game }: { game: Game }) {
  const { shareSheet, clipboard } = useServices();
  const now = useCurrentTime();
  const { contentWidth, isTall } = useLayout();
  const getLabel = useSeatLabels(game);
  const [link, setLink] = useState<string | null>(null);
  const [message, setMessage] = useState<InlineMessageProps | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);

  useEffect(() => {
    void encodeShareLink(game, getLabel).then(setLink);
  }, [game, getLabel]);

  async function showActionStatus(
    action: Promise<void>,
    failureText: string,
    successText?: string,
  ) {
    try {
      await action;
      setMessage(successText === undefined ? null : { tone: 'success', text: successText });
    } catch {
      setMessage({ tone: 'error', text: failureText });
    }
  }

  function sendLink() {
    if (link !== null)
      void showActionStatus(shareSheet.shareText(link), "The link couldn't be sent");
  }

  function copyLink() {
    if (link !== null)
      void showActionStatus(clipboard.setText(link), "The link couldn't be copied", 'Link copied');
  }

  async function sendPicture(view: View) {
    await showActionStatus(shareSheet.shareViewImage(view), "The picture couldn't be sent");
    setIsCapturing(false);
  }

  const footer = (
    <>
      {message && <InlineMessage isCentered {...message} />}
      <Button
        label="Send link"
        icon="share-outline"
        isDisabled={link === null}
        onPress={sendLink}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label="Copy link"
          icon="link"
          isDisabled={link === null}
          onPress={copyLink}
        />
        <Button
          variant="secondary"
          label="Send picture"
          icon="image-outline"
          isBusy={isCapturing}
          onPress={() => setIsCapturing(true)}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <Screen
        header={
          <Header
            title="Share this game"
            leading={null}
            trailing={<HeaderButton label="Done" onPress={router.back} />}
          />
        }
        footer={footer}
      >
        {isTall && (
          <RowGroup>
            <Row
              leading={
                <Medallion initials={formatGroupInitials(game.winnerIds, getLabel)} width={56} />
              }
              title={formatOutcome(game, getLabel)}
              subtitle={formatGameDetails(game, now)}
            />
          </RowGroup>
        )}
        <QrCode link={link} size={Math.min(contentWidth, MAX_QR_SIZE)} />
        <Footnote>
          {'Scan this in Low Nine on another phone.\nThe whole game is inside the code.'}
        </Footnote>
      </Screen>
      {isCapturing && (
        <ResultPicture game={game} getLabel={getLabel} onReady={(view) => void sendPicture(view)} />
      )}
    </>
  );
}
