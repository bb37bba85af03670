import { readFile, writeFile } from 'node:fs/promises';

import { createFilteredFile } from './mediaFixtures';

/** An ordinary file that a plain mono decode gets wrong. */
export interface MediaDefect {
  name: string;
  createFile(): Promise<string>;
  durationSec: number;
  /** The second at which each sentence starts. */
  sentences: [clip: 'contract' | 'police', startSec: number][];
}

const CONTRACT = '[0]apad=whole_dur=6';
const SILENCE = 'anullsrc=r=16000:cl=mono:d=6';
const NOISE = 'anoisesrc=r=16000:d=6:c=pink:a=0.3:seed=1';
const JOIN_STEREO = '[left][right]join=map=0.0-FL|1.0-FR';

export const MEDIA_DEFECTS: MediaDefect[] = [
  {
    name: 'an index at the end of the file',
    createFile: () => createFilteredFile('[0]adelay=50s,apad=whole_dur=60', 'm4a'),
    durationSec: 60,
    sentences: [['contract', 50]],
  },
  {
    name: 'channels in opposite phase',
    createFile: () => createFilteredFile(`${CONTRACT},pan=stereo|c0=c0|c1=-1*c0`, 'flac'),
    durationSec: 6,
    sentences: [['contract', 0]],
  },
  {
    name: 'a delayed, quieter copy on the second channel',
    createFile: () =>
      createFilteredFile(`${CONTRACT},pan=stereo|c0=c0|c1=0.7*c0,adelay=0|12`, 'mp3'),
    durationSec: 6,
    sentences: [['contract', 0]],
  },
  {
    name: 'the same speech on two tracks',
    createFile: () => createFilteredFile(`${CONTRACT},asplit`, 'mp4'),
    durationSec: 6,
    sentences: [['contract', 0]],
  },
  {
    name: 'speech on the right channel and noise on the left',
    createFile: () => createFilteredFile(`${NOISE}[left];${CONTRACT}[right];${JOIN_STEREO}`, 'wav'),
    durationSec: 6,
    sentences: [['contract', 0]],
  },
  {
    name: 'speech on the channel that 5.1 calls LFE',
    createFile: () => createFilteredFile(`${CONTRACT},pan=5.1|LFE=0.9*c0`, 'wav'),
    durationSec: 6,
    sentences: [['contract', 0]],
  },
  {
    name: 'speech on the second track only',
    createFile: () => createFilteredFile(`${SILENCE};${CONTRACT}`, 'mp4'),
    durationSec: 6,
    sentences: [['contract', 0]],
  },
  {
    name: 'simultaneous speech on two tracks',
    createFile: () => createFilteredFile(`${CONTRACT};[1]adelay=1s`, 'mp4'),
    durationSec: 6,
    sentences: [
      ['contract', 0],
      ['police', 1],
    ],
  },
  {
    name: 'two microphones with bleed',
    createFile: () =>
      createFilteredFile(
        `[0]apad[left];[1]adelay=5s[right];${JOIN_STEREO},pan=stereo|c0=c0+0.2*c1|c1=c1+0.2*c0`,
        'flac',
        ['-t', '8.2']
      ),
    durationSec: 8,
    sentences: [
      ['contract', 0],
      ['police', 5],
    ],
  },
  {
    name: 'a track that starts late',
    createFile: () =>
      createFilteredFile(`${CONTRACT};[1]asetpts=PTS+7/TB`, 'mkv', ['-c:a', 'flac']),
    durationSec: 10,
    sentences: [
      ['contract', 0],
      ['police', 7],
    ],
  },
  {
    name: 'a gap in the timestamps',
    createFile: () =>
      createFilteredFile(
        `${CONTRACT}[first];[first][1]concat=v=0:a=1,asetpts='PTS+gte(T,4)*5/TB'`,
        'mkv',
        ['-c:a', 'flac']
      ),
    durationSec: 14,
    sentences: [
      ['contract', 0],
      ['police', 11],
    ],
  },
  {
    name: 'a variable bit rate without a header',
    createFile: () =>
      createFilteredFile('[0]apad=whole_dur=90', 'mp3', ['-q:a', '0', '-write_xing', '0']),
    durationSec: 90,
    sentences: [['contract', 0]],
  },
  {
    name: 'no duration in the header',
    createFile: () => createFilteredFile(CONTRACT, 'webm', ['-live', '1']),
    durationSec: 6,
    sentences: [['contract', 0]],
  },
  {
    name: 'a second speaker who is 30 dB quieter',
    createFile: () =>
      createFilteredFile(
        `${CONTRACT}[loud];[1]volume=-30dB[quiet];[loud][quiet]concat=v=0:a=1`,
        'flac'
      ),
    durationSec: 9,
    sentences: [
      ['contract', 0],
      ['police', 6],
    ],
  },
  {
    name: 'loud noise after the speech',
    createFile: () =>
      createFilteredFile(
        `${CONTRACT}[speech];${NOISE}[noise];[speech][noise]concat=v=0:a=1`,
        'opus'
      ),
    durationSec: 12,
    sentences: [['contract', 0]],
  },
  {
    name: 'an ADTS recording that ends inside a frame',
    async createFile() {
      const path = await createFilteredFile(CONTRACT, 'aac');
      await writeFile(`${path}.truncated`, (await readFile(path)).subarray(0, -5));
      return `${path}.truncated`;
    },
    durationSec: 6,
    sentences: [['contract', 0]],
  },
  {
    name: 'a sample rate and a channel count that change in the middle',
    async createFile() {
      const path = await createFilteredFile(CONTRACT, 'aac', ['-ar', '48000', '-ac', '2']);
      const monoPath = await createFilteredFile('[1]aresample=24000', 'aac');
      await writeFile(`${path}.joined`, [await readFile(path), await readFile(monoPath)]);
      return `${path}.joined`;
    },
    durationSec: 9,
    sentences: [
      ['contract', 0],
      ['police', 6],
    ],
  },
];
