import { bankOf, logoPath, type BankId } from '@rates/contract';
import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { serverUrl } from '../../api/client';
import type { RootState } from '../../store';
import { selectIsOnline } from '../../store/syncSlice';
import { palette } from '../../theme';
import { usePainted } from '../../utils/usePainted';
import Badge from '../common/Badge';

interface Props {
  bankId: BankId;
}

// Logos that the server lacks are not asked for again until the next launch.
const missing = new Set<BankId>();

/** The bank's initials, and its logo once that has loaded. */
function Logo({ bankId }: Props) {
  const store = useStore<RootState>();
  const painted = usePainted();
  const [status, setStatus] = useState(
    missing.has(bankId) ? 'failed' : 'waiting',
  );
  const loaded = status === 'loaded';

  function giveUp() {
    if (selectIsOnline(store.getState())) {
      missing.add(bankId);
    }
    setStatus('failed');
  }

  return (
    <Badge text={loaded ? undefined : bankOf(bankId).initials}>
      {painted && status !== 'failed' && (
        <Image
          source={{ uri: serverUrl(logoPath(bankId)) }}
          alt=""
          contentFit="contain"
          cachePolicy="memory-disk"
          onLoad={() => setStatus('loaded')}
          onError={giveUp}
          style={[styles.logo, loaded && styles.loaded]}
        />
      )}
    </Badge>
  );
}

/** The key keeps a recycled row from showing its last bank's logo. */
function BankLogo({ bankId }: Props) {
  return <Logo key={bankId} bankId={bankId} />;
}

export default memo(BankLogo);

const styles = StyleSheet.create({
  logo: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  loaded: { opacity: 1, backgroundColor: palette.logoGround },
});
