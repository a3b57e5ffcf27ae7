/** Runs a module of the server's virtual environment in `backend/`. Usage: `python.ts pytest …` */
import { runPythonModule } from './environment';

process.exitCode = runPythonModule(process.argv.slice(2)) ? 0 : 1;
