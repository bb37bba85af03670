import execa from 'execa';

import { LoggableError } from '../../logger';

/** Self-contained formats only. A playlist format (hls, concat, dash) would open other files. */
const ALLOWED_FORMATS =
  'aac,ac3,aiff,amr,ape,asf,au,avi,caf,dss,dts,dv,eac3,flac,flv,loas,matroska,mov,mp3,mpeg,mpegts,' +
  'mxf,nistsphere,ogg,oma,qcp,rm,voc,w64,wav,wv';

export interface FfmpegCommand {
  inputPath: string;
  /** Options that precede the input, such as `-ss`. */
  inputArguments?: string[];
  outputArguments: string[];
  /** Kills the process. It must have a timeout, as the signal of a job has. */
  signal: AbortSignal;
}

/** The program ran and rejected its input. `stderr` can quote the file's metadata: never log it. */
export class FfmpegInputError extends LoggableError {
  constructor(
    message: string,
    readonly stderr: string
  ) {
    super(message);
  }
}

/** ffmpeg exits with this status when it receives SIGINT or SIGTERM. */
const INTERRUPTED_EXIT_CODE = 255;
const HOST_FAILURE_PATTERN = /No space left on device|No such file/;

async function runProgram(
  program: 'ffmpeg' | 'ffprobe',
  { inputPath, inputArguments = [], outputArguments, signal }: FfmpegCommand
): Promise<string> {
  signal.throwIfAborted();
  const programArguments = [
    ['-v', 'error', '-protocol_whitelist', 'file', '-format_whitelist', ALLOWED_FORMATS],
    [...inputArguments, '-i', `file:${inputPath}`],
    outputArguments,
  ].flat();
  const subprocess = execa(program, programArguments, { stdin: 'ignore', reject: false });
  const killSubprocess = (): void => void subprocess.kill('SIGKILL');
  signal.addEventListener('abort', killSubprocess);
  const { failed, exitCode, stdout, stderr } = await subprocess;
  signal.removeEventListener('abort', killSubprocess);
  signal.throwIfAborted();

  const hostFailure = HOST_FAILURE_PATTERN.exec(stderr);
  if (hostFailure) throw new LoggableError(`${program} failed: ${hostFailure[0]}`);
  if (!failed) return stdout;
  if (!exitCode || exitCode === INTERRUPTED_EXIT_CODE)
    throw new LoggableError(`${program} is not on PATH, or a signal ended it`);
  throw new FfmpegInputError(`${program} exited with status ${exitCode}`, stderr);
}

/** Runs ffmpeg on one untrusted local file, and returns its standard output. */
export function runFfmpeg(command: FfmpegCommand): Promise<string> {
  return runProgram('ffmpeg', command);
}

export function runFfprobe(command: FfmpegCommand): Promise<string> {
  return runProgram('ffprobe', command);
}
