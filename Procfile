web: HEROKU_ROUTER=on node scripts/cli.js
