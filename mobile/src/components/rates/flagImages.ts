// The files are drawn by scripts/drawFlags.ts.
import type { CurrencyCode } from '@rates/contract';
import USD from '../../../assets/flags/USD.png';
import EUR from '../../../assets/flags/EUR.png';
import GBP from '../../../assets/flags/GBP.png';
import SAR from '../../../assets/flags/SAR.png';
import KWD from '../../../assets/flags/KWD.png';
import AED from '../../../assets/flags/AED.png';
import CHF from '../../../assets/flags/CHF.png';
import CAD from '../../../assets/flags/CAD.png';
import DKK from '../../../assets/flags/DKK.png';
import NOK from '../../../assets/flags/NOK.png';
import SEK from '../../../assets/flags/SEK.png';
import JPY from '../../../assets/flags/JPY.png';
import AUD from '../../../assets/flags/AUD.png';
import BHD from '../../../assets/flags/BHD.png';
import OMR from '../../../assets/flags/OMR.png';
import QAR from '../../../assets/flags/QAR.png';
import JOD from '../../../assets/flags/JOD.png';
import CNY from '../../../assets/flags/CNY.png';

export const FLAG_IMAGES: Record<CurrencyCode, number> = {
  USD,
  EUR,
  GBP,
  SAR,
  KWD,
  AED,
  CHF,
  CAD,
  DKK,
  NOK,
  SEK,
  JPY,
  AUD,
  BHD,
  OMR,
  QAR,
  JOD,
  CNY,
};
