<resources>
    <bool name="light_canvas">true</bool>
    <bool name="right_to_left">false</bool>
</resources>
