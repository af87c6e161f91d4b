import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { type CompiledModel, getGlobalLiteRtPromise, loadAndCompile, loadLiteRt } from '@litertjs/core';

const requireModule = createRequire(__filename);
const WASM_DIRECTORY = path.dirname(requireModule.resolve('@litertjs/core/wasm/litert_wasm_internal.js'));

function printRuntimeError(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}

/** LiteRT.js targets browsers. These are the parts of a Web Worker's global scope that its loader uses. */
function installWorkerGlobals(): void {
  const importScripts = (scriptPath: string): void => {
    const evaluateScript = new Function(
      'require',
      '__dirname',
      `${readFileSync(scriptPath, 'utf8')}; return ModuleFactory;`,
    );
    Object.assign(globalThis, {
      ModuleFactory: evaluateScript(requireModule, WASM_DIRECTORY),
      Module: { wasmBinary: readFileSync(scriptPath.replace(/\.js$/, '.wasm')), printErr: printRuntimeError },
    });
  };
  Object.assign(globalThis, { self: globalThis, importScripts });
}

async function loadRuntime(): Promise<void> {
  installWorkerGlobals();
  // The loader always probes WebGPU and warns, with a stack trace, that Node has none.
  const { warn } = console;
  console.warn = () => undefined;
  try {
    await loadLiteRt(`${WASM_DIRECTORY}/`);
  } finally {
    console.warn = warn;
    Reflect.deleteProperty(globalThis, 'importScripts');
  }
}

/** Compiles a TFLite model for the CPU in Node. */
export async function compileModel(modelBytes: Uint8Array): Promise<CompiledModel> {
  await (getGlobalLiteRtPromise() ?? loadRuntime());
  return loadAndCompile(new Uint8Array(modelBytes), { accelerator: 'wasm' });
}
