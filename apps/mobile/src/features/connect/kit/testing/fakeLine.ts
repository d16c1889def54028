/** A voice line whose microphone a test speaks into, and whose output it reads. */
export function fakeLine() {
  let options;
  const line = {
    microphoneOn: false,
    closed: false,
    heard: [],
    open: async (given) => {
      options = given;
      return {
        setMicrophone: async (on) => void (line.microphoneOn = on),
        play: (samples) => samples[0] && line.heard.push(samples[0]),
        queuedMs: () => 15,
        setRoute: null,
        close: async () => void Object.assign(line, { closed: true, microphoneOn: false }),
      };
    },
    /** One frame for each value. */
    say: (...values) => values.forEach((value) => options.onFrame(new Int16Array(320).fill(value))),
    interrupt: () => options.onLost('interrupted'),
  };
  return line;
}
