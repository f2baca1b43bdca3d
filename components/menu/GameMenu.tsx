import { BottomSheet } from '@/components/ui/BottomSheet';

import { AddPlayerPage } from './AddPlayerPage';
import { ChangeDealerPage } from './ChangeDealerPage';
import { EndGamePage, ShareWinPage } from './EndingPages';
import { MainPage } from './MainPage';
import { RemovePlayerPage } from './RemovePlayerPage';
import type { MenuPage, MenuPageProps } from './types';

interface GameMenuProps extends MenuPageProps {
  page: MenuPage;
  /** Receives null when the menu has closed. */
  onChangePage: (page: MenuPage | null) => void;
}

export function GameMenu({ page, onChangePage, ...pageProps }: GameMenuProps) {
  return (
    <BottomSheet onDismiss={() => onChangePage(null)}>
      {page === 'main' && <MainPage {...pageProps} onOpenPage={onChangePage} />}
      {page === 'addPlayer' && <AddPlayerPage {...pageProps} />}
      {page === 'removePlayer' && <RemovePlayerPage {...pageProps} />}
      {page === 'changeDealer' && <ChangeDealerPage {...pageProps} />}
      {page === 'shareWin' && <ShareWinPage {...pageProps} />}
      {page === 'endGame' && <EndGamePage {...pageProps} />}
    </BottomSheet>
  );
}
