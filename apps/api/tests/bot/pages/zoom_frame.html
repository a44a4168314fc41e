<!doctype html>
<iframe id="webclient" src="zoom.html"></iframe>
