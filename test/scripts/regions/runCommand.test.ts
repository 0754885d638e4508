import { runCommand } from '@/scripts/regions/runCommand';

function setArguments(...commandArguments: string[]): void {
  jest.replaceProperty(process, 'argv', ['node', 'script.ts', ...commandArguments]);
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => {
  jest.restoreAllMocks();
  process.exitCode = undefined;
});

describe('runCommand', () => {
  it('passes the argument to the command', async () => {
    const command = jest.fn();
    setArguments('climate');

    await runCommand('regions:build', command);

    expect(command).toHaveBeenCalledWith('climate');
  });

  it('prints the usage when the argument is missing', async () => {
    setArguments();

    await runCommand('regions:build', jest.fn());

    expect(console.error).toHaveBeenCalledWith('Usage: npm run regions:build -- <inputDirectory>');
  });

  it('reports a failure with its message and exit code 1', async () => {
    setArguments('climate');

    await runCommand('regions:build', () => Promise.reject(new Error('invalid input')));

    expect(console.error).toHaveBeenCalledWith('invalid input');
    expect(process.exitCode).toBe(1);
  });
});
