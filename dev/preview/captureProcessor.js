/* global AudioWorkletProcessor, registerProcessor */

// Messages queue up while the page is busy, so no audio is dropped.
registerProcessor(
  'capture',
  class extends AudioWorkletProcessor {
    process([[samples]]) {
      if (samples) this.port.postMessage(samples);
      return true;
    }
  }
);
