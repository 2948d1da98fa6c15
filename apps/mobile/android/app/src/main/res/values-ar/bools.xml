<resources>
    <bool name="right_to_left">true</bool>
</resources>
