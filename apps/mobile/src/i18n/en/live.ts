export const live = {
  toggle: 'Live',
  status: {
    off: 'See the words as they are spoken',
    connecting: 'Connecting…',
    streaming: 'A draft. The full transcript follows.',
    disconnected: 'Reconnecting…',
    refused: 'Stopped',
  },
  listening: 'Listening…',
  skipped: 'Live text skipped ahead here. The full transcript will have it all.',
  followNewest: 'Jump to the newest',
  disconnected: 'Live text has stopped until the connection is back. Recording goes on.',
  refused: {
    minutes_exhausted: 'Live text has stopped: you are out of minutes. Recording goes on.',
    invalid_request:
      'Live text has stopped: the server cannot transcribe this audio or language. Recording goes on.',
    unknown: 'Live text has stopped. Recording goes on.',
  },
};
