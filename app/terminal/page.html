<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta http-equiv="Content-Security-Policy" content="{{policy}}" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="format-detection" content="telephone=no, email=no, address=no, date=no" />
    <title>Console output</title>
    {{style}}
  </head>
  <body>
    <div id="scroller" role="region" aria-label="Console output" tabindex="0">
      <div id="content">
        <!-- Inert, so that xterm.js never takes the focus, a touch or a click on a link. -->
        <div id="screen" inert></div>
        <div id="text"></div>
        <div id="missing" hidden>Earlier output is missing here</div>
      </div>
    </div>
    <span id="ruler" aria-hidden="true">WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW</span>
    {{script}}
  </body>
</html>
