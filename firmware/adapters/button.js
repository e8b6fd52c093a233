/** Calls `onPress` when the button between `pin` and ground is pressed. */
export function watchButton({ Digital, pin }, onPress) {
  return new Digital({
    pin,
    mode: Digital.InputPullUp,
    edge: Digital.Falling,
    onReadable() {
      // A spike on the line is over by the time that this callback runs.
      if (this.read() === 0) {
        onPress();
      }
    },
  });
}
