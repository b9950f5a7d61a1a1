import { bankOf, logoPath, type BankId } from '@rates/contract';
import { Image } from 'expo-image';
import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { serverUrl } from '../../api/client';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/syncSlice';
import { palette } from '../../theme';
import Badge from '../common/Badge';

interface Props {
  bankId: BankId;
}

// Logos that the server lacks are not asked for again until the next launch.
const missing = new Set<BankId>();

/** The bank's initials, covered by its logo once that has loaded. */
function BankLogo({ bankId }: Props) {
  const isOnline = useAppSelector(selectIsOnline);
  const [wanted, setWanted] = useState<BankId>();
  const [loaded, setLoaded] = useState<BankId>();

  // Prices are painted first.
  useEffect(() => {
    if (!missing.has(bankId)) {
      const frame = requestAnimationFrame(() => setWanted(bankId));
      return () => cancelAnimationFrame(frame);
    }
  }, [bankId]);

  function giveUp() {
    if (isOnline) {
      missing.add(bankId);
    }
    setWanted(undefined);
  }

  return (
    <Badge text={loaded === bankId ? undefined : bankOf(bankId).initials}>
      {wanted === bankId && (
        <Image
          source={{ uri: serverUrl(logoPath(bankId)) }}
          alt=""
          contentFit="contain"
          cachePolicy="memory-disk"
          onLoad={() => setLoaded(bankId)}
          onError={giveUp}
          style={[styles.logo, loaded === bankId && styles.loaded]}
        />
      )}
    </Badge>
  );
}

export default memo(BankLogo);

const styles = StyleSheet.create({
  logo: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  loaded: { opacity: 1, backgroundColor: palette.logoGround },
});
