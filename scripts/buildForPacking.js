// npm runs `prepare` after every install in a checkout, as well as when it packs the project or
// installs it from a git URL. Only those two need the build, which takes minutes.
const { execSync } = require('node:child_process');

const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
// npm sets this while it readies its own clone of a git dependency.
const isGitDependency = Boolean(process.env._PACOTE_NO_PREPARE_);

if (isPacking || isGitDependency) execSync('npm run build', { stdio: ['ignore', 2, 2] });
