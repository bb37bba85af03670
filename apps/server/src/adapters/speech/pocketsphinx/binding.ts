import koffi from 'koffi';

/** An opaque C pointer. */
export type Pointer = NonNullable<unknown>;

/** The functions of PocketSphinx 5prealpha that the decoder calls, under their C names. */
export interface PocketSphinxBinding {
  err_set_logfp(stream: null): void;
  cmd_ln_parse_r(
    config: null,
    definitions: Pointer,
    argc: number,
    argv: string[],
    isStrict: 0 | 1
  ): Pointer | null;
  ps_args(): Pointer;
  ps_init(config: Pointer): Pointer | null;
  ps_start_stream(decoder: Pointer): number;
  ps_start_utt(decoder: Pointer): number;
  ps_process_raw(
    decoder: Pointer,
    samples: Int16Array,
    sampleCount: number,
    skipsSearch: 0 | 1,
    isFullUtterance: 0 | 1
  ): number;
  ps_end_utt(decoder: Pointer): number;
  ps_get_prob(decoder: Pointer): number;
  ps_seg_iter(decoder: Pointer): Pointer | null;
  ps_seg_next(segment: Pointer): Pointer | null;
  ps_seg_word(segment: Pointer): string;
  ps_seg_frames(segment: Pointer, firstFrame: [number], lastFrame: [number]): void;
  ps_seg_prob(segment: Pointer, acousticScore: null, languageScore: null, backoff: null): number;
}

/** Throws when the shared libraries are not installed. */
export function loadBinding(): PocketSphinxBinding {
  const sphinxBase = koffi.load('libsphinxbase.so.3');
  const pocketSphinx = koffi.load('libpocketsphinx.so.3');
  return {
    err_set_logfp: sphinxBase.func('void err_set_logfp(void *)'),
    cmd_ln_parse_r: sphinxBase.func(
      'void *cmd_ln_parse_r(void *, void *, int, const char **, int)'
    ),
    ps_args: pocketSphinx.func('void *ps_args()'),
    ps_init: pocketSphinx.func('void *ps_init(void *)'),
    ps_start_stream: pocketSphinx.func('int ps_start_stream(void *)'),
    ps_start_utt: pocketSphinx.func('int ps_start_utt(void *)'),
    ps_process_raw: pocketSphinx.func(
      'int ps_process_raw(void *, const int16_t *, size_t, int, int)'
    ),
    ps_end_utt: pocketSphinx.func('int ps_end_utt(void *)'),
    ps_get_prob: pocketSphinx.func('int ps_get_prob(void *)'),
    ps_seg_iter: pocketSphinx.func('void *ps_seg_iter(void *)'),
    ps_seg_next: pocketSphinx.func('void *ps_seg_next(void *)'),
    ps_seg_word: pocketSphinx.func('const char *ps_seg_word(void *)'),
    ps_seg_frames: pocketSphinx.func('void ps_seg_frames(void *, _Out_ int *, _Out_ int *)'),
    ps_seg_prob: pocketSphinx.func('int ps_seg_prob(void *, void *, void *, void *)'),
  };
}
