:root {
  --primary: #0c3f44;
  --on-primary: #fff;
  --tint: #ddeaed;
  --surface: #fff;
  --quiet: #f0f0f0;
  --ink: #1a202c;
  --soft: #595959;
  --good: #1b6e45;
  --sun: #fff4d6;
  --rose: #ffe4e0;
  --leaf: #e0f3dc;
  --sky: #dfeefc;
}
:root.dark {
  color-scheme: dark;
  --primary: #8fd3d6;
  --on-primary: #062528;
  --tint: #17383c;
  --surface: #101617;
  --quiet: #222a2c;
  --ink: #f4f7f7;
  --soft: #a3afb1;
  --good: #7fd6a4;
  --sun: #3a2e0b;
  --rose: #3f2321;
  --leaf: #1c3520;
  --sky: #182e44;
}
* {
  box-sizing: border-box;
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}
body {
  background: var(--surface);
  color: var(--ink);
  font:
    16px/1.35 system-ui,
    sans-serif;
}
main,
fieldset,
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  border: 0;
  padding: 0;
}
main {
  min-height: 100vh;
  max-width: 480px;
  margin: auto;
  padding: 16px;
}
footer {
  margin-top: auto;
}
nav,
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.row > * {
  flex: 1;
  min-width: 0;
}
h1 {
  font-size: 22px;
  text-align: center;
}
small {
  color: var(--soft);
  font-size: 14px;
}
progress {
  flex: 1;
  height: 12px;
  appearance: none;
  border: 0;
  border-radius: 6px;
  overflow: hidden;
  background: var(--quiet);
}
progress::-webkit-progress-bar {
  background: var(--quiet);
}
progress::-webkit-progress-value {
  background: var(--primary);
}
button,
input,
select {
  min-height: 48px;
  border: 0;
  font: inherit;
  color: inherit;
}
button {
  min-width: 48px;
  padding: 8px 16px;
  border-radius: 24px;
  background: var(--tint);
  font-weight: 600;
  touch-action: manipulation;
}
button:active {
  opacity: 0.6;
}
label {
  display: grid;
  gap: 4px;
  color: var(--soft);
  font-size: 14px;
}
input,
select {
  width: 100%;
  padding: 0 12px;
  border-radius: 8px;
  background: var(--quiet);
  color: var(--ink);
  font-size: 17px;
}
.main,
.chosen {
  background: var(--primary);
  color: var(--on-primary);
}
.next {
  position: sticky;
  bottom: 16px;
  margin-top: auto;
}
.quiet {
  background: var(--quiet);
}
.tiles {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.tile {
  display: grid;
  place-items: center;
  align-content: center;
  gap: 6px;
  padding: 16px 8px;
  border-radius: 20px;
}
.tile > img {
  width: 64px;
}
.tile:last-child:nth-child(odd) {
  grid-column: span 2;
}
.tiles > :nth-child(4n + 1),
.letters > :nth-child(4n + 1) {
  background: var(--sun);
}
.tiles > :nth-child(4n + 2),
.letters > :nth-child(4n + 2) {
  background: var(--leaf);
}
.tiles > :nth-child(4n + 3),
.letters > :nth-child(4n + 3) {
  background: var(--sky);
}
.tiles > :nth-child(4n),
.letters > :nth-child(4n) {
  background: var(--rose);
}
.stars img {
  width: 22px;
}
.unearned {
  filter: grayscale(1);
  opacity: 0.35;
}
.stage {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  align-content: center;
  gap: 8px;
  min-height: 200px;
  padding: 12px;
  border-radius: 20px;
  background: var(--sun);
}
.stage > img {
  width: 128px;
}
.stage.short {
  min-height: 76px;
  background: var(--quiet);
}
.heap {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  max-width: 256px;
  padding: 4px;
  border-radius: 14px;
  background: var(--surface);
}
.thing {
  position: relative;
  width: 48px;
  padding: 4px;
  background: none;
}
.thing img {
  width: 100%;
  display: block;
}
.thing b {
  position: absolute;
  top: -2px;
  inset-inline-end: -2px;
  min-width: 22px;
  border-radius: 11px;
  background: var(--primary);
  color: var(--on-primary);
}
.heap > img {
  width: 32px;
  margin: 2px;
}
.gone img {
  opacity: 0.3;
}
.gone::after {
  content: '✕';
  position: absolute;
  inset: 0;
  color: #c53030;
  font-size: 34px;
  text-align: center;
}
.big {
  min-height: 50px;
  font-size: 36px;
  font-weight: 700;
  text-align: center;
  overflow-wrap: anywhere;
}
.big mark {
  border-radius: 8px;
  background: var(--leaf);
  color: var(--good);
}
.answers,
.pieces {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: center;
  gap: 8px;
}
.key {
  min-width: 72px;
  min-height: 68px;
  padding: 0 8px;
  border-radius: 18px;
  font-size: 30px;
}
.key:disabled {
  opacity: 0.35;
}
.key.right {
  background: var(--good);
  color: var(--surface);
  opacity: 1;
  animation: pop 0.4s;
}
.letters {
  display: grid;
  grid-template-columns: repeat(5, 1fr);
  gap: 8px;
}
.letters .key {
  min-width: 0;
  min-height: 60px;
  padding: 0;
}
.letters .seen {
  box-shadow: inset 0 -4px var(--good);
}
canvas {
  width: 100%;
  border-radius: 20px;
  background: var(--quiet);
  touch-action: none;
}
.word {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
}
.word img {
  width: 88px;
}
.verdict {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 36px;
  font-size: 19px;
  font-weight: 600;
  text-align: center;
}
.verdict img {
  width: 36px;
  animation: pop 0.5s;
}
.cheer {
  flex: 1;
  align-items: center;
  justify-content: center;
}
.cheer > img {
  width: 140px;
  animation: pop 0.7s;
}
.cheer .stars img {
  width: 56px;
}
.card {
  flex-direction: row;
  align-items: center;
  padding: 12px;
  border-radius: 16px;
  background: var(--sun);
}
.card img {
  width: 56px;
}
.card p {
  display: grid;
  flex: 1;
}
.card b {
  font-size: 19px;
}
.note,
.coin {
  display: inline-grid;
  place-items: center;
  min-width: 72px;
  min-height: 48px;
  padding: 0 8px;
  border: 2px solid var(--good);
  border-radius: 6px;
  background: var(--leaf);
  font-weight: 600;
}
.coin {
  min-width: 48px;
  padding: 0 4px;
  border-color: #b98900;
  border-radius: 24px;
  background: var(--sun);
}
.result {
  padding: 16px;
  border-radius: 16px;
  background: var(--tint);
}
.line {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding-bottom: 10px;
  border-bottom: 1px solid var(--quiet);
}
.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.tabs button {
  flex: 1;
  padding: 8px 10px;
  font-size: 14px;
}
@keyframes pop {
  50% {
    transform: scale(1.25) rotate(-6deg);
  }
}
@media (prefers-reduced-motion) {
  * {
    animation: none !important;
  }
}
