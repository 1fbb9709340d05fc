/** Shows each step's progress: in place on a terminal, by quarters in a log. */
export function progressPrinter(output = process.stdout) {
  const stride = output.isTTY ? 1 : 25;
  let shown;
  return ({ step, done }) => {
    const line = `${step}: ${Math.floor((done * 100) / stride) * stride}%`;
    if (line !== shown) {
      shown = line;
      output.write(output.isTTY && done < 1 ? `${line}\r` : `${line}\n`);
    }
  };
}
