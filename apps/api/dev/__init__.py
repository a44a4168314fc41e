"""Development entry points and stand-ins. Nothing in the minuta package imports this one."""
