#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL. Needs Debian's package, and root.
set -euo pipefail

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
data=$(mktemp -d /tmp/focus-postgres.XXXXXX)
chown postgres "$data"
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')

as_postgres() { (cd "$data" && runuser -u postgres -- "$bin/$1" -D "$data/db" "${@:2}" >/dev/null); }
trap 'as_postgres pg_ctl stop -m immediate || true; rm -rf "$data"' EXIT

as_postgres initdb --auth=trust --encoding=UTF8 --no-locale --no-sync
as_postgres pg_ctl start -w -l "$data/log" -o "-h 127.0.0.1 -p $port -k $data -c max_connections=300"

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
